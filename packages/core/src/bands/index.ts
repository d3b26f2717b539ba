export * from './inviteCode';
export * from './members';
export * from './roles';
