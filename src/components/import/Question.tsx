import type { ReactNode } from 'react';
import { Caption, FieldError, Row, Stack } from '../common';

interface Props {
  title: string;
  notes: (string | undefined)[];
  error?: string;
  children: ReactNode;
}

const Question = ({ title, notes, error, children }: Props) => (
  <Stack>
    <Row>
      <Caption title={title} notes={notes} />
    </Row>
    {children}
    <FieldError message={error} />
  </Stack>
);

export default Question;
