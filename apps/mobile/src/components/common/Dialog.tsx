import { createContext, use, useMemo, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, scrim, space } from '../../constants/theme';
import { Button, type ButtonKind } from './Button';
import { Overlay } from './Overlay';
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
  const [selection, setSelection] = useState<{ value: unknown } | null>(null);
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
  const cancelQuestion = () => setSelection({ value: null });

  function resolveQuestion() {
    question?.resolve(selection ? selection.value : null);
    setSelection(null);
    setWaiting((all) => all.filter((other) => other !== question));
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {question && (
        <Overlay
          label={question.title}
          visible={!selection}
          onRequestClose={cancelQuestion}
          onDismiss={resolveQuestion}
        >
          <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
            <View style={styles.dialog}>
              <Text kind="headline" role="heading">
                {question.title}
              </Text>
              <Text tone="secondary" style={styles.message}>
                {question.message}
              </Text>
              {question.answers.map(({ label, value, kind }) => (
                <Button key={label} label={label} kind={kind} onPress={() => setSelection({ value })} />
              ))}
              <Button label={question.cancel ?? 'Cancel'} kind="plain" onPress={cancelQuestion} />
            </View>
          </ScrollView>
        </Overlay>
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
