export const rotation = {
  title: 'Rotation',
  fairShare: 'Fair share {{time}}',
  owed: 'Owed {{time}}',
} as const;
