import { ruleEngine } from './engine/ruleEngine';
import { exitOnStartupError, startServer } from './startServer';

startServer(ruleEngine).catch(exitOnStartupError);
