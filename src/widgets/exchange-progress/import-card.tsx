import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useImport } from '@/entities/exchange';
import { Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { Progress } from './progress';

/** Leads back to an import that is under way, or whose report has not been seen. */
export function ImportCard(): ReactElement | null {
  const t = useText();
  const colors = useColors();
  const { state } = useImport();
  if (!('report' in state)) return null;
  const label = t(`exchange.${state.phase}`);
  return (
    <Tappable
      label={label}
      style={{
        margin: space.sm,
        padding: space.md,
        borderRadius: corners.card,
        backgroundColor: colors.tint,
      }}
      onPress={() => router.navigate(routes.importRecipes)}
    >
      <Progress label={label} done={state.report.length} total={state.total} />
    </Tappable>
  );
}
