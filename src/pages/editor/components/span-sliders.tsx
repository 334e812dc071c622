import { trimmed, type Span } from '@cooking/core/editing';
import type { ReactElement } from 'react';
import { useText } from '@/shared/i18n';
import { LabelledSlider } from './labelled-slider';

type SpanSlidersProps = { span: Span; lengthSec: number; onChange: (span: Span) => void };

/** Where a clip or a caption starts and ends. */
export function SpanSliders({ span, lengthSec, onChange }: SpanSlidersProps): ReactElement {
  const t = useText();
  return (
    <>
      {(['fromSec', 'toSec'] as const).map((end) => (
        <LabelledSlider
          key={end}
          label={t(end === 'fromSec' ? 'create.start' : 'create.end')}
          value={span[end]}
          most={lengthSec}
          onChange={(sec) => onChange(trimmed(span, lengthSec, end, sec))}
        />
      ))}
    </>
  );
}
