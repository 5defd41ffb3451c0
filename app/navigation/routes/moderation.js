import OperatorScreen from '../../screens/OperatorScreen';
import ReportScreen from '../../screens/ReportScreen';
import { SHEET_OPTIONS } from '../options';

export default [
    { name: 'Report', component: ReportScreen, path: 'app/report/:targetType/:targetId', options: SHEET_OPTIONS },
    { name: 'Operator', component: OperatorScreen, path: 'app/operator' },
];
