import { stage } from '../design';

// Text inherits this and is painted once, where a filter would be redone for every video frame.
export const glyphShadow = { textShadow: `0 0 1px ${stage.scrim}, 0 1px 4px ${stage.scrim}` };
