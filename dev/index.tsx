// The entry point of the browser preview. docs/development.md lists its query parameters.
import { AppRegistry, Dimensions } from 'react-native';
import { App } from '../src/app/App';
import { createBrowserServices } from './browserServices';

const query = new URLSearchParams(window.location.search);
const services = createBrowserServices(query);
// react-native-web has no system text size, and always reports 1.
Dimensions.get('window').fontScale = Number(query.get('fontScale') ?? 1);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent('Preview', () => Root);
AppRegistry.runApplication('Preview', { rootTag: document.getElementById('root') });
