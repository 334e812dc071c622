import type { Person } from '@cooking/core/profile';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/shared/components';
import { space } from '@/shared/design';
import { formatHandle } from '@/shared/i18n';
import { Avatar } from '@/widgets/picture';

type PersonRowProps = { person: Person; detail?: string; onPress?: () => void; end?: ReactNode };

export function PersonRow({ person, detail, onPress, end }: PersonRowProps): ReactElement {
  const who = (
    <>
      <Avatar person={person} />
      <View style={{ flex: 1 }}>
        <AppText variant="strong" numberOfLines={1}>
          {person.displayName}
        </AppText>
        <AppText variant="small" color="secondary" numberOfLines={1}>
          {formatHandle(person.handle)}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={[styles.line, styles.row]}>
      {onPress ? (
        <Tappable
          role="link"
          label={person.displayName}
          style={[styles.line, { flex: 1 }]}
          onPress={onPress}
        >
          {who}
        </Tappable>
      ) : (
        <View style={[styles.line, { flex: 1 }]}>{who}</View>
      )}
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
