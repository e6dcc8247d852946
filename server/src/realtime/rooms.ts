/** The teacher and the enrolled students. */
export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

/** The teacher only. */
export const getTeacherRoom = (sessionId: string) =>
  `session:${sessionId}:teacher`;

/** All devices of one user. */
export const getUserRoom = (userId: string) => `user:${userId}`;

/** The sockets to disconnect when a token is revoked. */
export const getTokenRoom = (tokenId: string) => `token:${tokenId}`;
