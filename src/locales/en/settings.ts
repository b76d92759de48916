export const settings = {
  language: 'Language',
  followDevice: 'Follow device',
  formations: 'Your formations',
  noFormations: 'During a match, drag the cards where you want them and choose Save formation.',
  formationName: 'Formation name',
  renameFormation: 'Rename formation',
  deleteFormationTitle: 'Delete {{name}}?',
  deleteFormationMessage: 'Matches that use this formation stay as they are.',
  about: 'About',
  privacyTitle: 'Your data stays on this device',
  privacyMessage:
    'No account, no ads and no network. Nothing leaves the device unless you share it.',
  version: 'Version {{version}}',
} as const;
