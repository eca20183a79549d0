export const connection = {
  errors: {
    noAnswer: 'Can’t reach the server. Check your connection and try again.',
    unexpected: 'Something went wrong. Try again.',
  },
} as const;
