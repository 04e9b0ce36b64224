import concurrently from 'concurrently';

const host = process.env.HOST ?? 'localhost';
const apiPort = process.env.PORT ?? '3000';

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run dev --prefix server', prefixColor: 'cyan' },
    {
      name: 'app',
      command: 'expo start dev --dev-client',
      prefixColor: 'green',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);
console.log(`Browser preview: http://${host}:8081`);
result.catch(() => process.exit(1));
