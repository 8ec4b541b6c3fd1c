export const apiError = {
  unreachable: "Can't reach Ramp Call. Check your connection and try again.",
  timeout: 'Ramp Call took too long to answer. Try again.',
  bad_response: 'Something went wrong on our side. Try again in a moment.',
  session_changed: 'You were signed out before that finished.',
} as const;
