import type { ReactNode } from 'react';
import { Caption, Row, Stack, Text } from '../common';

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
    {!!error && (
      <Text variant="label" color="danger" role="alert">
        {error}
      </Text>
    )}
  </Stack>
);

export default Question;
