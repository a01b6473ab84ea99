/**
 * Skills that most children have by each age. The ages follow the CDC's 2022 checklists, and the
 * wording in the catalogues is our own. A name is stored with the record, so it must not change.
 */
export const MILESTONE_CHECKLISTS = [
  {
    ageMonths: 2,
    names: ['smilesBack', 'settlesWhenHeld', 'noticesLoudSounds', 'followsWithEyes', 'liftsHead'],
  },
  { ageMonths: 4, names: ['smilesFirst', 'coos', 'turnsToVoice', 'gripsToy', 'keepsHeadSteady'] },
  {
    ageMonths: 6,
    names: ['recognisesFamily', 'laughs', 'tradesSounds', 'reachesForToy', 'rollsOver'],
  },
  {
    ageMonths: 9,
    names: [
      'respondsToName',
      'babbles',
      'searchesForDroppedToy',
      'passesBetweenHands',
      'sitsAlone',
    ],
  },
  {
    ageMonths: 12,
    names: ['waves', 'namesParent', 'findsHiddenToy', 'pinchesSmallThings', 'pullsToStand'],
  },
  {
    ageMonths: 15,
    names: [
      'showsAffection',
      'triesFirstWords',
      'pointsToAsk',
      'stacksTwoBlocks',
      'takesFirstSteps',
    ],
  },
  {
    ageMonths: 18,
    names: ['pointsToShow', 'triesThreeWords', 'followsOneStep', 'scribbles', 'walksAlone'],
  },
  {
    ageMonths: 24,
    names: ['noticesDistress', 'joinsTwoWords', 'showsBodyParts', 'usesSpoon', 'runs'],
  },
  {
    ageMonths: 30,
    names: ['playsBesideChildren', 'saysFiftyWords', 'followsTwoSteps', 'turnsPages', 'jumps'],
  },
  {
    ageMonths: 36,
    names: ['joinsPlay', 'asksQuestions', 'saysOwnName', 'copiesCircle', 'dressesPartly'],
  },
  {
    ageMonths: 48,
    names: ['playsRoles', 'speaksInSentences', 'namesColours', 'drawsPerson', 'catchesBall'],
  },
  { ageMonths: 60, names: ['takesTurns', 'tellsStory', 'countsToTen', 'writesLetters', 'hops'] },
];

/** The index of the last checklist whose age the child has reached, or 0 for a newborn. */
export function findChecklistIndex(ageMonths) {
  return Math.max(
    0,
    MILESTONE_CHECKLISTS.findLastIndex((checklist) => checklist.ageMonths <= ageMonths),
  );
}
