import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, waitUntil } from './processes';

/** An SMTP server that keeps the codes that it receives. */
export class MailServer {
  private readonly codesByRecipient = new Map<string, string>();
  private server: SMTPServer;

  constructor(readonly port: number) {}

  async start(): Promise<void> {
    this.server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      onData: async (stream, { envelope }, accept) => {
        const code = /^Subject: (\d{6}) /m.exec(await text(stream))?.[1];
        if (code) {
          this.codesByRecipient.set(envelope.rcptTo[0].address, code);
        }
        accept();
      },
    });
    await once(this.server.listen(this.port, LOOPBACK_HOST), 'listening');
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  /** Waits for a code that no earlier call has returned. */
  async takeCode(email: string): Promise<string> {
    const code = await waitUntil(`a code reaches ${email}`, () => this.codesByRecipient.get(email));
    this.codesByRecipient.delete(email);
    return code;
  }
}
