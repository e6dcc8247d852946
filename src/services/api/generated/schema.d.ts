// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/question-runs/{id}/responses': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Store or replace the student's answer to an open question */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ResponseInput'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['StudentResponse'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the server and its database answer */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Health'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/register': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create an account and sign in */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['RegisterRequest'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['AuthResult'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign in */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['LoginRequest'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['AuthResult'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign out on this device */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout-all': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign out on every device */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the signed-in user */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['User'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Change the display name */
    patch: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['UpdateUserRequest'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['User'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    trace?: never;
  };
  '/me/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Change the password, which signs out the other devices and voids all reset codes */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ChangePasswordRequest'];
        };
      };
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download the account's data */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['AccountExport'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/delete': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Delete the account */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['PasswordConfirmation'];
        };
      };
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset-password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Set a new password with a reset code, and sign in */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ResetPasswordRequest'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['AuthResult'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/reset-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create a reset code to save, replacing the previous one */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['PasswordConfirmation'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ResetCode'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/students/{studentId}/reset-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Issue a reset code to a student who has allowed it */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
          studentId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ResetCode'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/reset-permissions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the student's teachers and whether each may issue reset codes */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ResetPermissionList'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/reset-permissions/{teacherId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Allow or forbid a teacher to issue reset codes */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          teacherId: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ResetPermissionRequest'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ResetPermission'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/password-resets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the account's password resets, latest first */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['PasswordResetList'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the classes that the user teaches or is enrolled in */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ClassList'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    /** Create a class */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ClassRequest'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Class'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/join': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Join a class by its code */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['JoinClassRequest'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['StudentClass'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a class */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Class'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    /** Set the name, period and subject of a class */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ClassRequest'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Class'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/join-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Replace the join code */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Class'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/archive': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Archive a class that has no live session */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Class'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/restore': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Restore an archived class */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Class'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/students': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the enrolled students by name */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Roster'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/students/{studentId}/roster-name': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set the name of a student in this class, or clear it with null */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
          studentId: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['RosterNameRequest'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['RosterStudent'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/students/{studentId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove a student, who keeps their own history */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
          studentId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/live': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the live sessions of the user's classes */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['LiveSessionList'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create a draft session */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['SessionInput'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Session'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/start': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Copy the assessment's questions and make the session live */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Session'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/end': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Close the open questions and end the session */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Session'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete a session that is not live, with its responses */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    /** Turn feedback on or off, during or after the session */
    patch: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['SessionUpdate'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Session'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    trace?: never;
  };
  '/sessions/{id}/teacher-snapshot': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the session with every student's tiles */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['TeacherSnapshot'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/student-snapshot': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get what the student may see of a live or ended session */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['StudentSnapshot'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/question-runs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Launch questions */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['LaunchInput'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['QuestionRunList'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/question-runs/close': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Close every open question */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['QuestionRunList'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/question-runs/{id}/close': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Close a question */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['QuestionRun'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/question-runs/{id}/repeat': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Open a new run of the same question */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['QuestionRun'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/questions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add an ad hoc question and launch it */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['AdHocQuestionInput'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['AdHocQuestion'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/session-questions/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Change a question's correct answer, or exclude it from scores */
    patch: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['SessionQuestionUpdate'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['SessionQuestion'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    trace?: never;
  };
  '/session-questions/{id}/score-override': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Mark one distinct answer correct or wrong, or undo that */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ScoreOverrideInput'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['SessionQuestion'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/session-questions/{id}/accepted-answers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Save an accepted text answer to the assessment */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['AcceptedAnswerInput'];
        };
      };
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/flags': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a class's flags, newest first */
    get: {
      parameters: {
        query?: {
          studentId?: string;
          resolved?: 'true' | 'false';
          cursor?: string;
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['FlagPage'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    /** Flag a student for intervention */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['FlagInput'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Flag'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/flags/batch': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Flag several students with one note */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['FlagBatchInput'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['FlagList'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/flags/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete a flag that was added by mistake */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    /** Edit a flag's note, or resolve or reopen it */
    patch: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['FlagUpdate'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Flag'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    trace?: never;
  };
  '/standards': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Search catalog standards and custom targets by words or code */
    get: {
      parameters: {
        query?: {
          query?: string;
          framework?: components['schemas']['StandardFramework'];
          subject?: components['schemas']['StandardSubject'];
          grade?: components['schemas']['Grade'];
          cursor?: string;
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['StandardPage'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    /** Create a custom target */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['TargetRequest'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Standard'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/standards/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Rename a custom target */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['TargetRequest'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Standard'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    post?: never;
    /** Delete a custom target */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/assessments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Search the teacher's own assessments by title and tag */
    get: {
      parameters: {
        query?: {
          query?: string;
          format?: components['schemas']['AssessmentFormat'];
          kind?: components['schemas']['AssessmentKind'];
          cursor?: string;
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['AssessmentSummaryPage'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    /** Create an assessment */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['AssessmentRequest'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Assessment'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/assessments/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get an own or shared assessment */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Assessment'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    /** Replace an assessment, unless it changed after updatedAt */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['AssessmentUpdateRequest'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Assessment'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    post?: never;
    /** Delete an assessment that has no live session */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/assessments/{id}/copy': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Copy an own or shared assessment to the teacher's library */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['AssessmentCopyRequest'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Assessment'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/results': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a session's results by question, student and standard */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['SessionResults'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a class's ended sessions, newest first */
    get: {
      parameters: {
        query?: {
          cursor?: string;
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ClassSessionPage'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/analytics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a class's mastery and session averages */
    get: {
      parameters: {
        query?: {
          from?: string;
          to?: string;
          kind?: 'formative' | 'summative';
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ClassAnalytics'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/standards/{standardId}/analytics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a class's results on one standard */
    get: {
      parameters: {
        query?: {
          from?: string;
          to?: string;
          kind?: 'formative' | 'summative';
        };
        header?: never;
        path: {
          id: string;
          standardId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['StandardAnalytics'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/students/{studentId}/analytics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get an enrolled student's history in a class */
    get: {
      parameters: {
        query?: {
          from?: string;
          to?: string;
          kind?: 'formative' | 'summative';
        };
        header?: never;
        path: {
          id: string;
          studentId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['StudentProfile'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/progress': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the student's own scores and mastery across classes */
    get: {
      parameters: {
        query?: {
          from?: string;
          to?: string;
          kind?: 'formative' | 'summative';
          classId?: string;
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Progress'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}/results.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export a session's scores and answers */
    get: {
      parameters: {
        query?: {
          language?: 'en' | 'es';
          timeZone?: string;
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'text/csv': string;
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/gradebook.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export each student's score in each session */
    get: {
      parameters: {
        query?: {
          from?: string;
          to?: string;
          kind?: 'formative' | 'summative';
          language?: 'en' | 'es';
          timeZone?: string;
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'text/csv': string;
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/classes/{id}/mastery.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export each student's mastery of each standard */
    get: {
      parameters: {
        query?: {
          from?: string;
          to?: string;
          kind?: 'formative' | 'summative';
          language?: 'en' | 'es';
          timeZone?: string;
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'text/csv': string;
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/goals': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the student's goals, earliest due date first */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['GoalList'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    /** Create a goal */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['GoalInput'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Goal'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/goals/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replace a goal */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['GoalInput'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Goal'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    post?: never;
    /** Delete a goal */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/orgs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the orgs that the teacher belongs to */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['OrgList'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    /** Create a school, district or network */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['CreateOrgRequest'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Org'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/orgs/join': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Join an org by its invite code */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['JoinOrgRequest'];
        };
      };
      responses: {
        /** @description Success */
        201: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Org'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/orgs/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get an org */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Org'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Rename an org, as its admin */
    patch: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['RenameOrgRequest'];
        };
      };
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Org'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    trace?: never;
  };
  '/orgs/{id}/invite-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Replace the invite code, as the admin */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Org'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/orgs/{id}/members': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the members in order of joining */
    get: {
      parameters: {
        query?: {
          cursor?: string;
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['OrgMemberPage'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/orgs/{id}/members/{userId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Leave an org, or remove a member as its admin */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
          userId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/shared-assessments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the assessments that are public or shared with an org of the teacher */
    get: {
      parameters: {
        query?: {
          query?: string;
          format?: components['schemas']['AssessmentFormat'];
          kind?: components['schemas']['AssessmentKind'];
          cursor?: string;
          shareScope?: components['schemas']['ShareScope'];
          shareOrgId?: string;
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Success */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['AssessmentSummaryPage'];
          };
        };
        /** @description Error */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ApiError'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    AcceptedAnswerInput: {
      answer: string;
    };
    AccountExport: {
      /** Format: date-time */
      exportedAt: string;
      user: components['schemas']['User'];
      passwordResets: components['schemas']['PasswordReset'][];
      teacherData: {
        classes: {
          name: string;
          period: string | null;
          subject: string;
          archived: boolean;
          /** Format: date-time */
          createdAt: string;
        }[];
        orgs: {
          name: string;
          type: string;
          /** Format: date-time */
          joinedAt: string;
        }[];
        customTargets: {
          code: string;
          description: string;
        }[];
        assessments: {
          title: string;
          format: string;
          kind: string;
          shareScope: string;
          /** Format: date-time */
          updatedAt: string;
          questions: {
            type: string;
            prompt: string;
            choices: string[];
            correctAnswer: string | null;
            acceptedAnswers: string[];
            tolerance: string | null;
            requiresExactForm: boolean;
            explanation: string | null;
            points: number;
            standardCodes: string[];
          }[];
        }[];
        flags: {
          className: string;
          studentName: string;
          note: string;
          resolved: boolean;
          /** Format: date-time */
          createdAt: string;
        }[];
      } | null;
      studentData: {
        classes: {
          name: string;
          period: string | null;
          subject: string;
          /** Format: date-time */
          joinedAt: string;
          removedAt: string | null;
        }[];
        responses: {
          className: string;
          sessionTitle: string;
          prompt: string;
          answer: string;
          isCorrect: boolean | null;
          /** Format: date-time */
          submittedAt: string;
        }[];
        goals: {
          standardCode: string;
          targetPct: number;
          dueDate: string;
        }[];
        resetPermissions: components['schemas']['ResetPermission'][];
      } | null;
    };
    AdHocQuestion: {
      question: components['schemas']['SessionQuestion'];
      questionRun: components['schemas']['QuestionRun'];
    };
    AdHocQuestionInput: {
      type: components['schemas']['QuestionType'];
      prompt?: string;
      choices?: string[];
      correct?: string | null;
      points?: number;
      standardIds?: string[];
    };
    ApiError: {
      code: components['schemas']['ErrorCode'];
      message: string;
      fields?: {
        [key: string]: components['schemas']['FieldError'];
      };
      retryAfterSeconds?: number;
    };
    Assessment: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      ownerId: string;
      ownerName: string;
      title: string;
      format: components['schemas']['AssessmentFormat'];
      kind: components['schemas']['AssessmentKind'];
      shareScope: components['schemas']['ShareScope'];
      shareOrgId: string | null;
      sourceAssessmentId: string | null;
      /** Format: date-time */
      updatedAt: string;
      /** @description The distinct tags, in question order */
      standards: components['schemas']['Standard'][];
      questions: components['schemas']['Question'][];
    };
    AssessmentCopyRequest: {
      title?: string;
    };
    /** @enum {string} */
    AssessmentFormat: 'launch' | 'exitTicket' | 'poll' | 'quiz' | 'exam';
    /** @enum {string} */
    AssessmentKind: 'formative' | 'summative';
    AssessmentRequest: {
      title: string;
      format: components['schemas']['AssessmentFormat'];
      kind: components['schemas']['AssessmentKind'];
      shareScope?: components['schemas']['ShareScope'];
      shareOrgId?: string | null;
      questions: components['schemas']['QuestionRequest'][];
      /**
       * Format: uuid
       * @description With an id, a repeated request gets 409 and creates no duplicate
       */
      id?: string;
    };
    AssessmentSummary: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      ownerId: string;
      ownerName: string;
      title: string;
      format: components['schemas']['AssessmentFormat'];
      kind: components['schemas']['AssessmentKind'];
      shareScope: components['schemas']['ShareScope'];
      shareOrgId: string | null;
      sourceAssessmentId: string | null;
      /** Format: date-time */
      updatedAt: string;
      /** @description The distinct tags, in question order */
      standards: components['schemas']['Standard'][];
      questionCount: number;
    };
    AssessmentSummaryPage: {
      items: components['schemas']['AssessmentSummary'][];
      nextCursor: string | null;
    };
    AssessmentUpdateRequest: {
      title: string;
      format: components['schemas']['AssessmentFormat'];
      kind: components['schemas']['AssessmentKind'];
      shareScope?: components['schemas']['ShareScope'];
      shareOrgId?: string | null;
      questions: components['schemas']['QuestionRequest'][];
      /**
       * Format: date-time
       * @description The updatedAt of the version that was edited
       */
      updatedAt: string;
    };
    AuthResult: {
      token: string;
      user: components['schemas']['User'];
    };
    ChangePasswordRequest: {
      currentPassword: string;
      newPassword: string;
    };
    Class: {
      /** Format: uuid */
      id: string;
      name: string;
      period: string | null;
      subject: string;
      archived: boolean;
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      teacherId: string;
      joinCode: string;
      studentCount: number;
      openFlagCount: number;
      flaggedStudentCount: number;
    };
    ClassAnalytics: {
      className: string;
      /** @description Lowest first; those without enough data last. */
      standards: components['schemas']['Mastery'][];
      /** @description Ended, oldest first. */
      sessions: components['schemas']['ClassSession'][];
      /** @description Lowest mastery first. */
      students: components['schemas']['ClassStudentMastery'][];
    };
    ClassList: {
      items: (
        components['schemas']['Class'] | components['schemas']['StudentClass']
      )[];
    };
    ClassRequest: {
      name: string;
      period?: string | null;
      subject: string;
    };
    ClassSession: {
      /** Format: uuid */
      id: string;
      title: string;
      /** @description Null for a session that was created without an assessment. */
      format: components['schemas']['AssessmentFormat'] | null;
      kind: components['schemas']['AssessmentKind'];
      /** Format: date-time */
      startedAt: string;
      participantCount: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      averagePct: number | null;
    };
    ClassSessionPage: {
      items: components['schemas']['PastSession'][];
      nextCursor: string | null;
    };
    ClassStudentMastery: {
      questionCount: number;
      earnedPoints: number;
      possiblePoints: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      masteryPct: number | null;
      /** Format: uuid */
      studentId: string;
      displayName: string;
      /** @description Whether the student has an open flag. */
      isFlagged: boolean;
      /** @description The standards on which the student has a counted question. */
      standards: components['schemas']['MasteryCell'][];
    };
    CreateOrgRequest: {
      name: string;
      type: components['schemas']['OrgType'];
    };
    /** @enum {string} */
    ErrorCode:
      | 'invalidInput'
      | 'invalidToken'
      | 'wrongRole'
      | 'notFound'
      | 'payloadTooLarge'
      | 'tooManyRequests'
      | 'internalError'
      | 'serviceUnavailable'
      | 'invalidCredentials'
      | 'wrongPassword'
      | 'invalidResetCode'
      | 'resetNotAllowed'
      | 'emailTaken'
      | 'tooManyAttempts'
      | 'unknownJoinCode'
      | 'alreadyJoined'
      | 'classFull'
      | 'classArchived'
      | 'archiveBlockedBySession'
      | 'unknownInviteCode'
      | 'notOrgAdmin'
      | 'targetCodeTaken'
      | 'assessmentConflict'
      | 'assessmentLive'
      | 'removedFromClass'
      | 'assessmentEmpty'
      | 'liveSessionExists'
      | 'sessionNotLive'
      | 'sessionStillLive'
      | 'sessionFull'
      | 'questionRunClosed'
      | 'questionUnscored'
      | 'sourceQuestionMissing'
      | 'acceptedAnswersFull'
      | 'tooManyGoals';
    Feedback: {
      /** @description Null when the question is unscored or was not answered. */
      isCorrect: boolean | null;
      score: number;
      correct: string | null;
      explanation: string | null;
      isExcluded: boolean;
    };
    FieldError: {
      code: components['schemas']['FieldErrorCode'];
      limit?: number;
    };
    /** @enum {string} */
    FieldErrorCode:
      | 'required'
      | 'tooShort'
      | 'tooLong'
      | 'tooSmall'
      | 'tooLarge'
      | 'tooFewItems'
      | 'tooManyItems'
      | 'invalidEmail'
      | 'invalidCharacter'
      | 'invalidRange'
      | 'invalidNumber'
      | 'duplicate'
      | 'invalid'
      | 'notAChoice';
    Flag: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      classId: string;
      /** Format: uuid */
      studentId: string;
      studentName: string;
      /** Format: uuid */
      teacherId: string;
      note: string;
      resolved: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    FlagBatchInput: {
      studentIds: string[];
      note?: string;
    };
    FlagEvent: {
      flag: components['schemas']['Flag'];
    };
    FlagInput: {
      /** Format: uuid */
      studentId: string;
      note?: string;
    };
    FlagList: {
      items: components['schemas']['Flag'][];
    };
    FlagPage: {
      items: components['schemas']['Flag'][];
      nextCursor: string | null;
    };
    FlagUpdate: {
      note?: string;
      resolved?: boolean;
    };
    Goal: {
      questionCount: number;
      earnedPoints: number;
      possiblePoints: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      masteryPct: number | null;
      /** Format: uuid */
      standardId: string;
      code: string;
      description: string;
      /** Format: uuid */
      id: string;
      targetPct: number;
      /** Format: date */
      dueDate: string;
      /** Format: date-time */
      createdAt: string;
      /** @description 0 to 100, unrounded. Null without enough data. */
      progressPct: number | null;
      isMet: boolean;
    };
    GoalInput: {
      /** Format: uuid */
      standardId: string;
      targetPct: number;
      /** Format: date */
      dueDate: string;
    };
    GoalList: {
      items: components['schemas']['Goal'][];
    };
    /** @enum {string} */
    Grade:
      | '1'
      | '2'
      | '3'
      | '4'
      | '5'
      | '6'
      | '7'
      | '8'
      | '9'
      | '10'
      | '11'
      | '12'
      | 'K';
    Health: {
      ok: boolean;
    };
    JoinClassRequest: {
      joinCode: string;
    };
    JoinOrgRequest: {
      inviteCode: string;
    };
    LaunchInput: {
      questionIds: string[];
    };
    /** @enum {string} */
    LaunchMode: 'sequential' | 'concurrent';
    LiveSession: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      classId: string;
      className: string;
      title: string;
      /** @description Null for a session that was created without an assessment. */
      format: components['schemas']['AssessmentFormat'] | null;
      kind: components['schemas']['AssessmentKind'];
      /** @enum {string} */
      state: 'draft' | 'live' | 'ended';
      launchMode: components['schemas']['LaunchMode'];
      showFeedback: boolean;
      startedAt: string | null;
      endedAt: string | null;
      /** @description Null for a student. */
      assessmentId: string | null;
      questionCount: number;
      /** @description Null for a student. */
      participation: {
        enrolledCount: number;
        /** @description Students who answered an open question; null if none is open. */
        answeredCount: number | null;
      } | null;
    };
    LiveSessionList: {
      items: components['schemas']['LiveSession'][];
    };
    LoginRequest: {
      /** Format: email */
      email: string;
      password: string;
    };
    LowestAccuracyQuestion: {
      /** Format: uuid */
      questionId: string;
      /** @description The most common wrong answer. */
      answer: string;
      /** @description The students who gave it. */
      studentIds: string[];
    };
    Mastery: {
      questionCount: number;
      earnedPoints: number;
      possiblePoints: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      masteryPct: number | null;
      /** Format: uuid */
      standardId: string;
      code: string;
      description: string;
    };
    MasteryCell: {
      /** Format: uuid */
      standardId: string;
      questionCount: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      masteryPct: number | null;
    };
    MasteryTotals: {
      questionCount: number;
      earnedPoints: number;
      possiblePoints: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      masteryPct: number | null;
    };
    Org: {
      /** Format: uuid */
      id: string;
      name: string;
      type: components['schemas']['OrgType'];
      inviteCode: string;
      memberCount: number;
      /** @description Whether the caller administers the org */
      isAdmin: boolean;
      /** @description How many assessments the caller shares with the org */
      ownAssessmentCount: number;
      /** Format: date-time */
      createdAt: string;
    };
    OrgList: {
      items: components['schemas']['Org'][];
    };
    OrgMember: {
      /** Format: uuid */
      userId: string;
      displayName: string;
      isAdmin: boolean;
      /** Format: date-time */
      joinedAt: string;
    };
    OrgMemberPage: {
      items: components['schemas']['OrgMember'][];
      nextCursor: string | null;
    };
    /** @enum {string} */
    OrgType: 'school' | 'district' | 'network';
    PasswordConfirmation: {
      password: string;
    };
    PasswordReset: {
      /** Format: uuid */
      id: string;
      source: components['schemas']['ResetCodeSource'];
      issuerName: string | null;
      /** Format: date-time */
      resetAt: string;
    };
    PasswordResetList: {
      items: components['schemas']['PasswordReset'][];
    };
    PastSession: {
      /** Format: uuid */
      id: string;
      title: string;
      /** @description Null for a session that was created without an assessment. */
      format: components['schemas']['AssessmentFormat'] | null;
      kind: components['schemas']['AssessmentKind'];
      /** Format: date-time */
      startedAt: string;
      participantCount: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      averagePct: number | null;
      /** @description Null for an ad hoc session or a deleted assessment. */
      assessmentId: string | null;
    };
    /** @description The complete list. The latest serverTime is current. */
    PresenceEvent: {
      /** Format: uuid */
      sessionId: string;
      connectedStudentIds: string[];
      /** Format: date-time */
      serverTime: string;
    };
    Progress: {
      /** @description Past and present, whatever the filter. */
      classes: {
        /** Format: uuid */
        id: string;
        name: string;
      }[];
      /** @description Lowest first; those without enough data last. */
      standards: components['schemas']['Mastery'][];
      /** @description Ended sessions in which the student answered, oldest first. */
      sessions: components['schemas']['ScoredSession'][];
    };
    Question: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      assessmentId: string;
      position: number;
      type: components['schemas']['QuestionType'];
      prompt: string;
      choices: string[];
      correct: string | null;
      acceptedAnswers: string[];
      tolerance: number | null;
      requiresExactForm: boolean;
      explanation: string | null;
      points: number;
      standardIds: string[];
    };
    QuestionRequest: {
      /**
       * Format: uuid
       * @description Send it back to keep it across saves
       */
      id?: string;
      type: components['schemas']['QuestionType'];
      prompt: string;
      choices?: string[];
      /** @description Null makes a short-text question open-ended */
      correct?: string | null;
      acceptedAnswers?: string[];
      tolerance?: number | null;
      requiresExactForm?: boolean;
      explanation?: string | null;
      points: number;
      standardIds?: string[];
    };
    QuestionResult: {
      /** Format: uuid */
      id: string;
      /** @description Zero-based. */
      position: number;
      type: components['schemas']['QuestionType'];
      /** @description Empty for an ad hoc question asked aloud. */
      prompt: string;
      /** @description Empty unless type is mc. */
      choices: string[];
      requiresExactForm: boolean;
      points: number;
      isScored: boolean;
      correct: string | null;
      /** @description Before any regrade. */
      originalCorrect: string | null;
      acceptedAnswers: string[];
      tolerance: number | null;
      explanation: string | null;
      scoreOverrides: components['schemas']['ScoreOverride'][];
      /** @description The answers to display as correct, after overrides. */
      correctAnswers: string[];
      standardIds: string[];
      standards: {
        /** Format: uuid */
        id: string;
        code: string;
        description: string;
      }[];
      isAdHoc: boolean;
      /** @description False for poll questions and open-ended questions. */
      isGradable: boolean;
      isExcluded: boolean;
      /** @description Whether students could already see the correct answer. */
      wasFeedbackShown: boolean;
      isLaunched: boolean;
      answeredCount: number;
      correctCount: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      accuracyPct: number | null;
      /** @description Each enrolled student's latest answer across all runs. */
      tiles: components['schemas']['Tile'][];
    };
    QuestionRun: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      sessionId: string;
      /** Format: uuid */
      questionId: string;
      /** @description 1, or higher for a repeat of the question. */
      runNumber: number;
      /** @enum {string} */
      state: 'open' | 'closed';
      /** Format: date-time */
      openedAt: string;
      closedAt: string | null;
    };
    QuestionRunEvent: {
      /** Format: uuid */
      sessionId: string;
      questionRuns: components['schemas']['QuestionRun'][];
    };
    QuestionRunList: {
      items: components['schemas']['QuestionRun'][];
    };
    /** @enum {string} */
    QuestionType: 'mc' | 'tf' | 'numeric' | 'text';
    RegisterRequest: {
      /** Format: email */
      email: string;
      password: string;
      role: components['schemas']['Role'];
      displayName: string;
    };
    RenameOrgRequest: {
      name: string;
    };
    ResetCode: {
      resetCode: string;
      expiresAt: string | null;
    };
    /** @enum {string} */
    ResetCodeSource: 'saved' | 'teacher' | 'operator';
    ResetPasswordRequest: {
      /** Format: email */
      email: string;
      resetCode: string;
      newPassword: string;
    };
    ResetPermission: {
      /** Format: uuid */
      teacherId: string;
      teacherName: string;
      isAllowed: boolean;
    };
    ResetPermissionList: {
      items: components['schemas']['ResetPermission'][];
    };
    ResetPermissionRequest: {
      isAllowed: boolean;
    };
    ResponseCounts: {
      enrolledCount: number;
      answeredCount: number;
      correctCount: number;
    };
    ResponseInput: {
      answer: string;
    };
    ResponseReceivedEvent: {
      /** Format: uuid */
      sessionId: string;
      /** Format: uuid */
      questionRunId: string;
      tile: components['schemas']['Tile'];
      responseCounts: components['schemas']['ResponseCounts'];
    };
    /** @description To a student who is signed in on more than one device. */
    ResponseSavedEvent: {
      /** Format: uuid */
      sessionId: string;
      /** Format: uuid */
      questionId: string;
      response: components['schemas']['StudentResponse'];
    };
    /** @enum {string} */
    Role: 'teacher' | 'student';
    Roster: {
      items: components['schemas']['RosterStudent'][];
    };
    RosterNameRequest: {
      rosterName?: string | null;
    };
    RosterStudent: {
      /** Format: uuid */
      studentId: string;
      /** @description `rosterName` if it is set, otherwise `accountName` */
      displayName: string;
      accountName: string;
      rosterName: string | null;
      /** Format: date-time */
      joinedAt: string;
      openFlagCount: number;
      isResetAllowed: boolean;
    };
    ScoreOverride: {
      normalizedAnswer: string;
      answer: string;
      isCorrect: boolean;
    };
    ScoreOverrideInput: {
      normalizedAnswer: string;
      /** @description Null removes the override. */
      isCorrect: boolean | null;
    };
    ScoredSession: {
      /** Format: uuid */
      id: string;
      title: string;
      /** @description Null for a session that was created without an assessment. */
      format: components['schemas']['AssessmentFormat'] | null;
      kind: components['schemas']['AssessmentKind'];
      /** Format: date-time */
      startedAt: string;
      /** Format: uuid */
      classId: string;
      className: string;
      hasResponses: boolean;
      earnedPoints: number;
      possiblePoints: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      scorePct: number | null;
    };
    ServerEvents: {
      classChanged: {
        /** Format: uuid */
        classId: string;
      };
      enrollmentChanged: {
        /** Format: uuid */
        classId: string;
        /** Format: uuid */
        studentId: string;
        isEnrolled: boolean;
      };
      sessionStarted: components['schemas']['SessionEvent'];
      sessionEnded: components['schemas']['SessionEvent'];
      sessionUpdated: components['schemas']['SessionEvent'];
      sessionDeleted: components['schemas']['SessionEvent'];
      questionOpened: components['schemas']['QuestionRunEvent'];
      questionClosed: components['schemas']['QuestionRunEvent'];
      presenceChanged: components['schemas']['PresenceEvent'];
      responseReceived: components['schemas']['ResponseReceivedEvent'];
      responseSaved: components['schemas']['ResponseSavedEvent'];
      flagCreated: components['schemas']['FlagEvent'];
      flagUpdated: components['schemas']['FlagEvent'];
      flagDeleted: components['schemas']['FlagEvent'];
    };
    Session: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      classId: string;
      className: string;
      title: string;
      /** @description Null for a session that was created without an assessment. */
      format: components['schemas']['AssessmentFormat'] | null;
      kind: components['schemas']['AssessmentKind'];
      /** @enum {string} */
      state: 'draft' | 'live' | 'ended';
      launchMode: components['schemas']['LaunchMode'];
      showFeedback: boolean;
      startedAt: string | null;
      endedAt: string | null;
      assessmentId: string | null;
      questions: components['schemas']['SessionQuestion'][];
    };
    SessionEvent: {
      /** Format: uuid */
      sessionId: string;
      /** Format: uuid */
      classId: string;
    };
    SessionHeader: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      classId: string;
      className: string;
      title: string;
      /** @description Null for a session that was created without an assessment. */
      format: components['schemas']['AssessmentFormat'] | null;
      kind: components['schemas']['AssessmentKind'];
      /** @enum {string} */
      state: 'draft' | 'live' | 'ended';
      launchMode: components['schemas']['LaunchMode'];
      showFeedback: boolean;
      startedAt: string | null;
      endedAt: string | null;
      assessmentId: string | null;
    };
    SessionInput: {
      /** Format: uuid */
      classId: string;
      assessmentId?: string | null;
      /** @description Used without an assessment, in the teacher's language. */
      title?: string;
      launchMode: components['schemas']['LaunchMode'];
      showFeedback: boolean;
    };
    SessionQuestion: {
      /** Format: uuid */
      id: string;
      /** @description Zero-based. */
      position: number;
      type: components['schemas']['QuestionType'];
      /** @description Empty for an ad hoc question asked aloud. */
      prompt: string;
      /** @description Empty unless type is mc. */
      choices: string[];
      requiresExactForm: boolean;
      points: number;
      isScored: boolean;
      correct: string | null;
      /** @description Before any regrade. */
      originalCorrect: string | null;
      acceptedAnswers: string[];
      tolerance: number | null;
      explanation: string | null;
      scoreOverrides: components['schemas']['ScoreOverride'][];
      /** @description The answers to display as correct, after overrides. */
      correctAnswers: string[];
      standardIds: string[];
      standards: {
        /** Format: uuid */
        id: string;
        code: string;
        description: string;
      }[];
      isAdHoc: boolean;
      /** @description False for poll questions and open-ended questions. */
      isGradable: boolean;
      isExcluded: boolean;
      /** @description Whether students could already see the correct answer. */
      wasFeedbackShown: boolean;
    };
    SessionQuestionUpdate: {
      /** @description The new correct answer. Null restores originalCorrect. */
      correct?: string | null;
      isExcluded?: boolean;
    };
    SessionResults: {
      session: components['schemas']['SessionHeader'];
      /** @description 0 to 100, unrounded. Null without enough data. */
      averagePct: number | null;
      participantCount: number;
      questions: components['schemas']['QuestionResult'][];
      /** @description Enrolled, by name. */
      students: components['schemas']['StudentResult'][];
      /** @description Lowest first; those without enough data last. */
      standards: components['schemas']['Mastery'][];
      /** @description Null when no scored question has a wrong answer. */
      lowestAccuracyQuestion:
        components['schemas']['LowestAccuracyQuestion'] | null;
    };
    SessionStudent: {
      /** Format: uuid */
      id: string;
      displayName: string;
      isConnected: boolean;
    };
    SessionUpdate: {
      showFeedback: boolean;
    };
    /** @enum {string} */
    ShareScope: 'private' | 'school' | 'district' | 'network' | 'public';
    Standard: {
      /** Format: uuid */
      id: string;
      framework: components['schemas']['StandardFramework'];
      code: string;
      description: string;
      subject: components['schemas']['StandardSubject'] | null;
      /** @description A grade, or a band such as 6-8 */
      grade: string | null;
      ownerId: string | null;
    };
    StandardAnalytics: {
      className: string;
      mastery: components['schemas']['Mastery'];
      recentMastery: components['schemas']['MasteryTotals'];
      /** @description The class's pooled points on the standard, oldest first. */
      sessions: components['schemas']['StandardSession'][];
      /** @description Newest first. */
      questions: components['schemas']['StandardQuestion'][];
      /** @description Lowest mastery first. */
      students: components['schemas']['StudentMastery'][];
    };
    /** @enum {string} */
    StandardFramework: 'commonCore' | 'science' | 'custom';
    StandardMatch: {
      /** Format: uuid */
      id: string;
      framework: components['schemas']['StandardFramework'];
      code: string;
      description: string;
      subject: components['schemas']['StandardSubject'] | null;
      /** @description A grade, or a band such as 6-8 */
      grade: string | null;
      ownerId: string | null;
      isRecent: boolean;
    };
    StandardPage: {
      items: components['schemas']['StandardMatch'][];
      nextCursor: string | null;
    };
    StandardQuestion: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      sessionId: string;
      sessionTitle: string;
      /** Format: date-time */
      startedAt: string;
      position: number;
      prompt: string;
      earnedPoints: number;
      possiblePoints: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      scorePct: number | null;
    };
    StandardSession: {
      /** Format: uuid */
      id: string;
      title: string;
      /** @description Null for a session that was created without an assessment. */
      format: components['schemas']['AssessmentFormat'] | null;
      kind: components['schemas']['AssessmentKind'];
      /** Format: date-time */
      startedAt: string;
      scorePct: number;
    };
    /** @enum {string} */
    StandardSubject: 'math' | 'ela' | 'science';
    StudentClass: {
      /** Format: uuid */
      id: string;
      name: string;
      period: string | null;
      subject: string;
      archived: boolean;
      /** Format: date-time */
      createdAt: string;
      teacherId: string | null;
      teacherName: string | null;
      /** Format: date-time */
      joinedAt: string;
      /** @description The mean of the student's own session scores */
      averagePct: number | null;
    };
    StudentMastery: {
      questionCount: number;
      earnedPoints: number;
      possiblePoints: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      masteryPct: number | null;
      /** Format: uuid */
      studentId: string;
      displayName: string;
      /** @description Whether the student has an open flag. */
      isFlagged: boolean;
    };
    StudentProfile: {
      className: string;
      displayName: string;
      overallMastery: components['schemas']['MasteryTotals'];
      /** @description Lowest first; those without enough data last. */
      standards: components['schemas']['Mastery'][];
      /** @description Ended since the student joined, oldest first. */
      sessions: components['schemas']['ScoredSession'][];
    };
    StudentQuestion: {
      /** Format: uuid */
      id: string;
      /** @description Zero-based. */
      position: number;
      type: components['schemas']['QuestionType'];
      /** @description Empty for an ad hoc question asked aloud. */
      prompt: string;
      /** @description Empty unless type is mc. */
      choices: string[];
      requiresExactForm: boolean;
      points: number;
      isScored: boolean;
      questionRun: components['schemas']['QuestionRun'];
      /** @description While open, the answer to this run; once closed, the answer that counts. */
      response: components['schemas']['StudentResponse'] | null;
      /** @description Also true if it ran while the student was removed. Such a question is left out of the score. */
      isClosedBeforeJoin: boolean;
      /** @description While a repeat is open, the latest answer to an earlier run. */
      previousAnswer: string | null;
      /** @description Null unless the question is closed and showFeedback is on. */
      feedback: components['schemas']['Feedback'] | null;
    };
    /** @description A student's own stored answer, without its result. */
    StudentResponse: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      questionRunId: string;
      answer: string;
      revision: number;
      /** Format: date-time */
      submittedAt: string;
    };
    StudentResult: {
      earnedPoints: number;
      possiblePoints: number;
      /** @description 0 to 100, unrounded. Null without enough data. */
      scorePct: number | null;
      /** Format: uuid */
      studentId: string;
      displayName: string;
      /** @description Whether the student has an open flag. */
      isFlagged: boolean;
      hasResponses: boolean;
      /** @description Whether the student first joined after the session ended. */
      hasJoinedLater: boolean;
      /** @description The scored questions that earned 0 for lack of an answer. */
      unansweredQuestionIds: string[];
    };
    StudentScore: {
      earnedPoints: number;
      possiblePoints: number;
      scorePct: number | null;
    };
    StudentSession: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      classId: string;
      className: string;
      title: string;
      /** @description Null for a session that was created without an assessment. */
      format: components['schemas']['AssessmentFormat'] | null;
      kind: components['schemas']['AssessmentKind'];
      /** @enum {string} */
      state: 'draft' | 'live' | 'ended';
      launchMode: components['schemas']['LaunchMode'];
      showFeedback: boolean;
      startedAt: string | null;
      endedAt: string | null;
    };
    StudentSnapshot: {
      session: components['schemas']['StudentSession'];
      /** @description While live, includes unlaunched ones. */
      questionCount: number;
      /** @description Launched, in order. */
      questions: components['schemas']['StudentQuestion'][];
      /** @description Null until the session ends, and without scored answers. */
      score: components['schemas']['StudentScore'] | null;
      /** Format: date-time */
      serverTime: string;
    };
    TargetRequest: {
      code: string;
      description: string;
    };
    TeacherQuestionRun: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      sessionId: string;
      /** Format: uuid */
      questionId: string;
      /** @description 1, or higher for a repeat of the question. */
      runNumber: number;
      /** @enum {string} */
      state: 'open' | 'closed';
      /** Format: date-time */
      openedAt: string;
      closedAt: string | null;
      /** @description One per student, in the same order. */
      tiles: components['schemas']['Tile'][];
      responseCounts: components['schemas']['ResponseCounts'];
    };
    TeacherSnapshot: {
      session: components['schemas']['SessionHeader'];
      joinCode: string;
      questions: components['schemas']['SessionQuestion'][];
      /** @description Enrolled, by name. */
      students: components['schemas']['SessionStudent'][];
      /** @description Oldest first. */
      questionRuns: components['schemas']['TeacherQuestionRun'][];
      /** @description The class's open flags. */
      flags: components['schemas']['Flag'][];
      /** Format: date-time */
      serverTime: string;
    };
    Tile: {
      /** Format: uuid */
      studentId: string;
      /** @enum {string} */
      state: 'correct' | 'wrong' | 'waiting' | 'answered';
      answer: string | null;
      normalizedAnswer: string | null;
      /** @description 0 while waiting. The highest is current. */
      revision: number;
    };
    UpdateUserRequest: {
      displayName: string;
    };
    User: {
      /** Format: uuid */
      id: string;
      role: components['schemas']['Role'];
      displayName: string;
      email: string;
      orgIds: string[];
      hasSavedResetCode: boolean;
      /** Format: date-time */
      createdAt: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
