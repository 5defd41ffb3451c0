import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReports } from '../../hooks/useModeration';
import { space } from '../../styles';
import ChoiceField from '../ChoiceField';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import ReportCard from './ReportCard';

const STATUSES = [
    { value: 'open', label: 'Waiting' },
    { value: 'upheld', label: 'Acted on' },
];

export default function ReportQueue() {
    const [status, setStatus] = useState('open');
    return (
        <PagedList
            query={useReports(status)}
            gap={space.md}
            header={<ChoiceField options={STATUSES} value={status} onChange={setStatus} style={styles.filter} />}
            renderItem={({ item }) => <ReportCard key={item.id} report={item} />}
            empty={<EmptyState icon={Flag} title="No reports" message="What members report shows up here." />}
        />
    );
}

const styles = StyleSheet.create({
    filter: { marginBottom: space.md },
});
