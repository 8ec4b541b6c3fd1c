import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

export const EXPLANATION_PHRASES: Phrasebook<ReasonTraits> = {
  explanation: [
    {
      when: { topic: 'expired' },
      variants: ['The last readings are too old to trust. Refresh for a new verdict.'],
    },
    {
      when: { topic: 'no_readings' },
      variants: [
        'No station or forecast is giving us wind or waves here, so there is nothing to go on.',
      ],
    },
    {
      when: { topic: 'no_wind' },
      variants: ["What we can read is fine, but we won't call it a Go without knowing the wind."],
    },
    {
      when: { topic: ['warnings_unchecked', 'retired_zone'] },
      variants: ["The readings are fine, but we won't call it a Go without checking for warnings."],
    },
    {
      when: { verdict: 'go', waveSource: 'missing' },
      variants: [
        "The wind [is|was] within your {hull}'s limits. We have no wave reading, so look at the water before you go.",
      ],
    },
    {
      when: { verdict: 'go', topic: 'none' },
      variants: [
        "Every reading [is|was] within your {hull}'s limits. Here it's comfortable up to about {waveLimit} and {windLimit}.",
      ],
    },
    {
      when: { verdict: 'go' },
      variants: ["Every reading [is|was] within your {hull}'s limits, but {nearLimit} close."],
    },
    { when: { topic: 'warning' }, variants: ['The {warning} decides it, whatever the boat.'] },
    {
      when: { topic: 'thunder' },
      variants: [
        'The thunderstorm forecast decides it. Lightning and sudden wind are a danger in any boat.',
      ],
    },
    {
      when: { topic: 'wave' },
      variants: ['The waves decide it. Your {hull} is comfortable up to about {waveLimit}.'],
    },
    {
      when: { topic: 'gust' },
      variants: [
        'The gusts decide it. Here your {hull} is comfortable in gusts up to about {gustLimit}.',
      ],
    },
    {
      when: { topic: 'wind' },
      variants: ['The wind decides it. Here your {hull} is comfortable up to about {windLimit}.'],
    },
    {
      variants: [
        'Visibility decides it. Any boat needs about 2 miles to see and be seen in good time.',
      ],
    },
  ],
  nearLimit: [
    { when: { topic: 'wave' }, variants: ['the waves [are|were]'] },
    { when: { topic: 'gust' }, variants: ['the gusts [are|were]'] },
    { when: { topic: 'wind' }, variants: ['the wind [is|was]'] },
    { variants: ['visibility [is|was]'] },
  ],
};
