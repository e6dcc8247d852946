export * from './accounts.ts';
export * from './assessments.ts';
export * from './classes.ts';
export * from './goals.ts';
export * from './infrastructure.ts';
export * from './orgs.ts';
export * from './standards.ts';
