import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

/** The parts of a wind statement that differ when gusts are the topic. */
export const GUST_PHRASES: Phrasebook<ReasonTraits> = {
  gustNounPhrase: [
    { when: { isForecast: true }, variants: ['{direction} gusts forecast to {gustSpeed} {where}'] },
    { variants: ['{direction} gusts to {gustSpeed} {where}'] },
  ],
  gustClause: [
    {
      when: { isForecast: true },
      variants: ['the forecast [has|had] {direction} gusts to {gustSpeed} {where}{second}'],
    },
    { variants: ['{direction} gusts [are|were] hitting {gustSpeed} {where}{second}'] },
  ],

  gustEffect: [
    {
      when: { hull: 'skiff' },
      variants: ['blow the bow of {boat} around', 'fling spray over {boat}'],
    },
    { when: { hull: 'jon' }, variants: ['skate {boat} sideways', 'swing {boat} off course'] },
    { when: { hull: 'pontoon' }, variants: ['shove {boat} sideways', 'shove {boat} off course'] },
    { when: { hull: 'center_console' }, variants: ['lean on {boat}', 'knock {boat} off its line'] },
    { when: { hull: 'bay_boat' }, variants: ['push {boat} off its line'] },
    { variants: ['push {boat} around'] },
  ],
  gustAdvice: [
    { when: { waterwayType: 'nearshore' }, variants: ["don't go far out"] },
    {
      when: { waterwayType: 'icw' },
      variants: ['give the bridges room', 'allow extra room to dock'],
    },
    { variants: ['allow extra room to dock', 'have lines ready at the dock'] },
  ],
};
