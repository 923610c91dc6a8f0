import { createContext, use, useMemo, useState, type PropsWithChildren } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, scrim, space } from '../../constants/theme';
import { Button, type ButtonKind } from './Button';
import { Text } from './Text';

interface Question<T> {
  title: string;
  message: string;
  answers: { label: string; value: T; kind?: ButtonKind }[];
  cancel?: string;
}

interface Dialogs {
  /** Resolves with the chosen answer's value, or null if the rider backs out. */
  ask<const T>(question: Question<T>): Promise<T | null>;
  confirm(question: Omit<Question<never>, 'answers'> & { action: string; destructive?: boolean }): Promise<boolean>;
}

type OpenQuestion = Question<unknown> & { resolve(value: unknown): void };

const DialogContext = createContext<Dialogs | null>(null);

export const useDialog = (): Dialogs => use(DialogContext)!;

export function DialogProvider({ children }: PropsWithChildren) {
  const [waiting, setWaiting] = useState<OpenQuestion[]>([]);
  const dialogs = useMemo((): Dialogs => {
    const ask: Dialogs['ask'] = (question) =>
      new Promise((resolve) => setWaiting((all) => [...all, { ...question, resolve }]));
    return {
      ask,
      confirm: async ({ action, destructive, ...words }) =>
        (await ask({
          ...words,
          answers: [{ label: action, value: true, kind: destructive ? 'destructive' : 'primary' }],
        })) ?? false,
    };
  }, []);

  const question = waiting.at(0);
  function answer(value: unknown) {
    question?.resolve(value);
    setWaiting((all) => all.filter((other) => other !== question));
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {question && (
        <Modal transparent statusBarTranslucent aria-label={question.title} onRequestClose={() => answer(null)}>
          <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
            <View style={styles.dialog}>
              <Text kind="headline" role="heading">
                {question.title}
              </Text>
              <Text tone="secondary" style={styles.message}>
                {question.message}
              </Text>
              {question.answers.map(({ label, value, kind }) => (
                <Button key={label} label={label} kind={kind} onPress={() => answer(value)} />
              ))}
              <Button label={question.cancel ?? 'Cancel'} kind="plain" onPress={() => answer(null)} />
            </View>
          </ScrollView>
        </Modal>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: space.sm,
    padding: space.xl,
    paddingBottom: space.md,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  message: { marginBottom: space.md },
});
