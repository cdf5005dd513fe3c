// The entry point of the browser preview. docs/development.md lists its query parameters.
import { AppRegistry } from 'react-native';
import { App } from '../src/app/App';
import { createBrowserServices } from './browserServices';
import { applyFontScale } from './fontScale';

const query = new URLSearchParams(window.location.search);
const services = createBrowserServices(query);
applyFontScale(Number(query.get('fontScale') ?? 1));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent('Preview', () => Root);
AppRegistry.runApplication('Preview', { rootTag: document.getElementById('root') });
