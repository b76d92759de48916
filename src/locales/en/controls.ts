export const controls = {
  discardTitle: 'Discard changes?',
  discardMessage: 'Your changes have not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  next: 'Next',
} as const;
