export const onboarding = {
  progress: 'Step {{number}} of {{total}}',
  skip: 'Skip for now',
  launch: {
    title: 'Where do you put in?',
    message: "Pick your usual ramp or marina. We'll check every waterway it reaches.",
    action: 'Find a launch',
  },
  boat: {
    title: 'What do you run?',
    message: 'Length and hull decide how much wind and chop is too much.',
    action: 'Save and see today',
  },
  notice: {
    title: "You're the skipper",
    message:
      "A verdict is advice, drawn from buoys and forecasts that can be late or wrong. It doesn't cover inlets, currents, depth or ice. Look at the water: the call is yours.",
    acknowledge: 'I understand',
  },
} as const;
