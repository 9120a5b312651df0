import { ApiError } from '../http/apiError';

export function emailTaken(advice: string): ApiError {
  const message = `There is already an account with this e-mail address. ${advice}`;
  return new ApiError(409, { code: 'email_taken', message, field: 'email' });
}

export function wrongCredentials(): ApiError {
  const message = 'The e-mail address or the password is wrong.';
  return new ApiError(401, { code: 'wrong_credentials', message });
}

export function wrongPassword(): ApiError {
  return new ApiError(403, { code: 'wrong_password', message: 'The password is wrong.', field: 'password' });
}
