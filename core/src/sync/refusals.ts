export const SERVER_TOO_OLD = {
  code: 'server_too_old',
  message: 'The company’s server is older than this app and needs an update.',
};

export const CHANGED_ELSEWHERE = {
  code: 'changed_elsewhere',
  message: 'This was changed on another device meanwhile.',
};

export const DELETED_ELSEWHERE = {
  code: 'deleted_elsewhere',
  message: 'This entry was deleted on another device before your change arrived.',
};
