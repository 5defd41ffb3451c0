import OperatorScreen from '../../screens/OperatorScreen';
import ReportScreen from '../../screens/ReportScreen';
import { SHEET_OPTIONS } from '../options';

export default [
    {
        name: 'Report',
        getComponent: () => ReportScreen,
        path: 'app/report/:targetType/:targetId',
        options: SHEET_OPTIONS,
    },
    { name: 'Operator', getComponent: () => OperatorScreen, path: 'app/operator' },
];
