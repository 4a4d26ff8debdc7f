// The stored keys of a note's one-tap choices. They are part of the database and backup formats:
// add keys, but never rename or remove one. The labels are the `choices.<field>.<key>` strings.
export const NOTE_CHOICES = {
  noiseType: [
    'music',
    'shouting',
    'dog',
    'banging',
    'buildingWork',
    'party',
    'footsteps',
    'television',
    'machinery',
    'vehicle',
    'alarm',
    'other'
  ],
  room: ['bedroom', 'livingRoom', 'kitchen', 'wholeHome', 'childRoom', 'office', 'garden'],
  loudness: ['noticeable', 'louderThanTv', 'drownsOutTalking', 'shakesTheRoom'],
  effectTags: [
    'wokeMeUp',
    'couldNotSleep',
    'couldNotWork',
    'couldNotRelax',
    'wokeOthers',
    'leftTheRoom',
    'stressed',
    'headache'
  ]
}

export const MAX_NOTE_TEXT_LENGTH = 2000
