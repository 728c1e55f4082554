import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import type { Category } from '../../types/logbook';
import { Pill, Row } from '../common';

interface Props {
  category: Category;
  onSelect(purpose: string): void;
}

const RecentPurposes = ({ category, onSelect }: Props) => {
  const { driveMarks } = useServices().database;
  const { data: purposes = [] } = useLoaded(
    useCallback(
      () => driveMarks.listRecentPurposes(category),
      [driveMarks, category],
    ),
  );
  if (purposes.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {purposes.map(purpose => (
        <Pill
          key={purpose}
          icon="clock-rotate-left"
          label={purpose}
          onPress={() => onSelect(purpose)}
          style={styles.pill}
        />
      ))}
    </Row>
  );
};

export default RecentPurposes;

const styles = StyleSheet.create({ pill: { maxWidth: '100%' } });
