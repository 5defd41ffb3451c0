import MetricsScreen from '../../screens/MetricsScreen';

export default [{ name: 'Metrics', getComponent: () => MetricsScreen, path: 'app/post/:postId/metrics' }];
