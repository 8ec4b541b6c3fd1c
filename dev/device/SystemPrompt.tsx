import type { ReactElement } from 'react';
import { create } from 'zustand';

import { Button } from '../../src/ui/Button';
import { Dialog } from '../../src/ui/Dialog';

interface Prompt {
  title: string;
  message: string;
  /** The first one is the primary button. */
  choices: { id: string; label: string }[];
}

interface PendingPrompt extends Prompt {
  resolve: (choiceId: string | null) => void;
}

const usePromptStore = create<{ pending: PendingPrompt | null }>(() => ({ pending: null }));

/** Fakes a dialog of the operating system. Resolves to the choice's `id`, or null on dismissal. */
export async function showSystemPrompt(prompt: Prompt): Promise<string | null> {
  const choiceId = await new Promise<string | null>((resolve) => {
    usePromptStore.setState({ pending: { ...prompt, resolve } });
  });
  usePromptStore.setState({ pending: null });
  return choiceId;
}

export function SystemPrompt(): ReactElement | null {
  const prompt = usePromptStore((state) => state.pending);
  if (!prompt) return null;
  return (
    <Dialog title={prompt.title} message={prompt.message} onDismiss={() => prompt.resolve(null)}>
      {prompt.choices.map(({ id, label }, index) => (
        <Button
          key={id}
          label={label}
          variant={index === 0 ? 'filled' : 'ghost'}
          onPress={() => prompt.resolve(id)}
          testID={`dev.prompt.${id}`}
        />
      ))}
    </Dialog>
  );
}
