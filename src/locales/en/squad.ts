export const squad = {
  emptyTitle: 'Add your first player',
  emptyMessage:
    'Enter numbers and names once, or paste the whole list from a message or spreadsheet.',
  addPlayer: 'Add player',
  editPlayer: 'Edit player',
  number: 'Number',
  saveAndAddAnother: 'Save and add another',
  added: 'Added: {{player}}',
  deleteTitle: 'Delete {{player}}?',
  deleteMessage: 'The player leaves the squad, but stays in played matches and in Stats.',
} as const;
