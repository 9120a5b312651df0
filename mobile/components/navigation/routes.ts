/** Every file in `app/`, under who may open it. */
export const SCREENS = {
  settledIn: ['read', 'exercise', 'breathe', 'appearance', 'units', 'change-email', 'change-password'],
  driver: [
    'add-food',
    'edit-food',
    'own-food',
    'copy-meal',
    'move-meal',
    'saved-meal',
    'add-activity',
    'add-weight',
    'weight',
    'import-weights',
    'add-block',
    'shifts',
    'import-roster',
    'rota',
    'my-profile',
  ],
  editor: ['edit-content'],
  newcomer: ['onboarding'],
  signedIn: ['not-saved', 'delete-account'],
  signedOut: ['sign-in', 'reset-password'],
  anyone: ['+not-found'],
};

export const TAB_SCREENS = {
  // A plain `index` shares its layout's path. The router breaks that tie with a collator, which is slow to load.
  driver: ['(today)/index', 'progress'],
  editor: ['editor'],
  anyone: ['coach', 'company', 'settings'],
};
