import { useCallback, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../config/theme';
import { DialogContext } from '../context/DialogContext';
import type { Confirm, Question } from '../context/DialogContext';
import { strings } from '../i18n';
import { ActionButton } from './ActionButton';
import { Card } from './Card';
import { UiText } from './UiText';

interface DialogHostProps {
  children: ReactNode;
}

interface OpenQuestion extends Question {
  resolve: (agreed: boolean) => void;
}

/** Shows the dialog that `useConfirm` raises. */
export function DialogHost({ children }: DialogHostProps): ReactElement {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const confirm = useCallback<Confirm>(
    (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
    [],
  );
  const answer = (agreed: boolean): void => {
    question?.resolve(agreed);
    setQuestion(null);
  };

  return (
    <DialogContext value={confirm}>
      {children}
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
          onRequestClose={() => answer(false)}
        >
          <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
            <Card testID="dialog" style={styles.dialog}>
              <UiText role="heading" variant="heading" centered>
                {question.title}
              </UiText>
              {question.message !== undefined && (
                <UiText color="textSecondary" centered>
                  {question.message}
                </UiText>
              )}
              <ActionButton
                label={question.confirmLabel}
                kind={question.destructive ? 'danger' : 'primary'}
                testID="dialog-confirm"
                onPress={() => answer(true)}
              />
              <ActionButton
                label={strings.common.cancel}
                kind="secondary"
                testID="dialog-cancel"
                onPress={() => answer(false)}
              />
            </Card>
          </ScrollView>
        </Modal>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: sizes.dialog, padding: space.xl, borderRadius: radii.sheet },
});
