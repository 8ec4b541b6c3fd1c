import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

/** For a Caution that missing data caused, where the available readings are all a Go. */
export const DATA_GAP_PHRASES: Phrasebook<ReasonTraits> = {
  dataGapStatement: [
    {
      when: { topic: 'no_wind', tense: 'future' },
      variants: [
        'the forecast waves {where} suit {boat}, but check again nearer the day',
        'only waves are forecast {where} so far, so check again nearer the day',
      ],
    },
    {
      when: { topic: 'no_wind', detail: 'full' },
      variants: [
        'the waves {where} [look|looked] fine for {boat}, but check the wind yourself before you go',
        'the water [looks|looked] all right {where} for {boat}, but watch the flags at {launch} for wind',
      ],
    },
    {
      when: { topic: 'no_wind' },
      variants: ['check the wind {where} yourself', 'see what the wind is doing {where}'],
    },
    {
      when: { detail: 'full' },
      variants: [
        '{waterway} [looks|looked] fine for {boat}, but {warningGap}, so tune in to NOAA Weather Radio',
        'the numbers [look|looked] good {where}, but {warningGap}, so listen to NOAA Weather Radio first',
        '{warningGap} {where}, so listen to NOAA Weather Radio, however good it looks',
      ],
    },
    {
      when: { detail: ['brief', 'compact'] },
      variants: ['{warningGap} {where}, so try NOAA Weather Radio'],
    },
    { variants: ['{warningGap}', '{warningGap} here'] },
  ],
  warningGap: [
    { when: { topic: 'retired_zone' }, variants: ["we can't get warnings"] },
    {
      when: { upcomingWarning: ['new', 'repeat'] },
      variants: ["we couldn't check for new warnings"],
    },
    { variants: ["we couldn't check for warnings"] },
  ],
};
