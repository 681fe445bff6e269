// Runs `python <arguments>` in the server's Poetry environment.
import { spawn, spawnSync } from 'node:child_process';

const poetryArguments = ['-C', 'server', 'run', 'python'];

const importCheck = spawnSync('poetry', [...poetryArguments, '-c', 'import duely']);
if (importCheck.error) {
  console.error('poetry is not on PATH. Install Poetry 2, then run: poetry -C server install');
  process.exit(1);
}
if (importCheck.status !== 0) {
  console.error("The server's packages are not installed. Run: poetry -C server install");
  process.exit(1);
}

const python = spawn('poetry', [...poetryArguments, ...process.argv.slice(2)], {
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => python.kill(signal));
}
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
