import App from '../../mobile/App';

const serverConfig = {
  defaultUrl: globalThis.SNIPFOLD_API_URL ?? `http://${location.hostname}:8000`,
  allowsHttp: true,
};

const device = { backButton: { subscribe: () => () => {} } };

export default function PreviewApp() {
  return <App device={device} serverConfig={serverConfig} />;
}
