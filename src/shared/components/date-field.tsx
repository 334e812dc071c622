import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useChosenScheme } from '../design';
import { formatDate, useLanguage } from '../i18n';
import { AppText } from './app-text';
import { FieldFrame, useFieldBox, type FieldFrameProps } from './field-frame';
import { Tappable } from './tappable';

export type DateFieldProps = FieldFrameProps & {
  placeholder: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (day: string) => void;
};

const WHEEL_START = '2000-01-01';

function localDay(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function DateField({
  value,
  onChange,
  placeholder,
  ...frame
}: DateFieldProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const language = useLanguage();
  const scheme = useChosenScheme();
  const box = useFieldBox(frame.error);
  const date = new Date(`${value || WHEEL_START}T12:00:00`);
  const shown = value ? formatDate(language, date.getTime()) : placeholder;

  return (
    <FieldFrame {...frame}>
      <Tappable
        label={frame.label}
        aria-valuetext={shown}
        style={box}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(!picking);
        }}
      >
        <AppText color={value ? 'text' : 'secondary'}>{shown}</AppText>
      </Tappable>
      {picking && (
        <DateTimePicker
          mode="date"
          display="spinner"
          locale={language}
          themeVariant={scheme}
          value={date}
          onDismiss={() => setPicking(false)}
          onValueChange={(_event, picked) => {
            // Android's is a dialog that closes; iOS's is a wheel that stays.
            setPicking(Platform.OS === 'ios');
            onChange(localDay(picked));
          }}
        />
      )}
    </FieldFrame>
  );
}
