import { parseConfig } from './config.ts';
import { createContext } from './context.ts';
import { createApp } from './createApp.ts';
import { runEntryPoint, stopOnSignal } from './process.ts';
import { startServer } from './startServer.ts';

await runEntryPoint(async () => {
  const context = createContext(parseConfig(process.env));
  const stopServer = await startServer(context, createApp(context));
  stopOnSignal(stopServer);
});
