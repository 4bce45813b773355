import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** Starts an SMTP server on loopback, which records what it receives in `deliveries`. */
export async function startSmtpServer() {
  const deliveries = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      deliveries.push({ recipient: envelope.rcptTo[0].address, message: await text(stream) });
      acknowledge();
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    deliveries,
    stop: () => new Promise(resolve => server.close(resolve))
  };
}
