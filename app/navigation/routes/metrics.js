import MetricsScreen from '../../screens/MetricsScreen';

export default [{ name: 'Metrics', component: MetricsScreen, path: 'app/post/:postId/metrics' }];
