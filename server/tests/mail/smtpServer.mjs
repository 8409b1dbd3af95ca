// Usage: node smtpServer.mjs <port> <starttls|tls|none> <key file> <certificate file>
// Prints one line once it listens, then one JSON line for each message that it accepts.
import { readFileSync } from 'node:fs';
import process from 'node:process';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const [port, security, keyPath, certificatePath] = process.argv.slice(2);

function printLine(value) {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

const server = new SMTPServer({
  secure: security === 'tls',
  key: readFileSync(keyPath),
  cert: readFileSync(certificatePath),
  disabledCommands: security === 'none' ? ['STARTTLS', 'AUTH'] : [],
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    callback(password === 'password' ? null : new Error('Wrong password'), { user: username });
  },
  async onData(stream, { envelope, secure, user }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    printLine({ recipients, isSecure: secure, user, data: await text(stream) });
    callback();
  },
});

// A client that distrusts the certificate closes the connection, which must not end the process.
server.on('error', (error) => process.stderr.write(`${error.message}\n`));
server.listen(Number(port), '127.0.0.1', () => printLine('listening'));
