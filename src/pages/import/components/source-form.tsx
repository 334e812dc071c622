import { isRefusal } from '@cooking/core/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportInput } from '@/entities/exchange';
import { pickFiles } from '@/modules/files';
import {
  AppText,
  Button,
  ErrorText,
  ScreenBody,
  SectionTabs,
  showToast,
  TextField,
} from '@/shared/components';
import { space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { FileGuide } from './file-guide';

const WAYS = ['file', 'address', 'text'] as const;

export type Typed = { way: (typeof WAYS)[number]; address: string; text: string };

type SourceFormProps = {
  typed: Typed;
  error: unknown;
  onChange: (changes: Partial<Typed>) => void;
  onRead: (input: ImportInput) => void;
};

export function SourceForm({ typed, error, onChange, onRead }: SourceFormProps): ReactElement {
  const t = useText();
  const { way, address, text } = typed;
  const fault = error ? describeError(t, error) : undefined;
  const fetchPage = (): void => onRead({ address });

  function chooseFiles(): void {
    pickFiles().then(
      (files) => files.length > 0 && onRead({ files }),
      () => showToast(t('common.failedHint')),
    );
  }

  return (
    <>
      <SectionTabs
        sections={WAYS}
        nameOf={(name) => t(`exchange.${name}`)}
        value={way}
        onChange={(chosen) => onChange({ way: chosen })}
      />
      <ScreenBody>
        {way === 'file' && (
          <>
            <View style={{ gap: space.xs }}>
              <AppText role="heading" variant="heading">
                {t('exchange.fileTitle')}
              </AppText>
              <AppText color="secondary">{t('exchange.fileHint')}</AppText>
            </View>
            <Button
              icon="folder-open-outline"
              label={t('exchange.chooseFiles')}
              onPress={chooseFiles}
            />
            {fault && <ErrorText>{fault}</ErrorText>}
            <FileGuide onChooseFiles={chooseFiles} />
          </>
        )}
        {way === 'address' && (
          <>
            <TextField
              label={t('exchange.addressLabel')}
              hint={t('exchange.addressHint')}
              error={fault}
              value={address}
              placeholder="https://"
              direction="ltr"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="go"
              onChangeText={(changed) => onChange({ address: changed })}
              onSubmitEditing={fetchPage}
            />
            <View style={{ gap: space.sm }}>
              <Button
                label={t('exchange.getRecipe')}
                disabled={!address.trim()}
                onPress={fetchPage}
              />
              {fault && !isRefusal(error, 'not-an-address') && (
                <>
                  <Button
                    look="outlined"
                    icon="clipboard-outline"
                    label={t('exchange.pasteInstead')}
                    onPress={() => onChange({ way: 'text' })}
                  />
                  <Button
                    look="outlined"
                    icon="document-outline"
                    label={t('exchange.savedPageInstead')}
                    onPress={chooseFiles}
                  />
                </>
              )}
            </View>
          </>
        )}
        {way === 'text' && (
          <>
            <TextField
              multiline
              label={t('exchange.textLabel')}
              hint={t('exchange.textHint')}
              error={fault}
              value={text}
              style={{ height: 220 }}
              onChangeText={(changed) => onChange({ text: changed })}
            />
            <Button
              label={t('exchange.preview')}
              disabled={!text.trim()}
              onPress={() => onRead({ text })}
            />
          </>
        )}
      </ScreenBody>
    </>
  );
}
