import type { ReactNode } from 'react';

export function QuestionnaireField(props: {
  value: string | null;
  onChange: (id: string | null) => void;
  error?: string;
}): ReactNode {
  return null;
}
