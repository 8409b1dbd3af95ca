"""A real SMTP server on loopback: the npm package smtp-server."""

import ipaddress
import json
import subprocess
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from email import message_from_string, policy

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.processes import find_free_port, run_process


class SmtpServer:
    def __init__(self, directory):
        self.port = find_free_port()
        self.certificate_path = directory / "certificate.pem"
        self._key_path = directory / "key.pem"
        self._write_certificate()

    @contextmanager
    def accept_mail(self, security):
        """Yields a list that receives the accepted messages when the block ends."""
        deliveries = []
        arguments = [str(self.port), security, self._key_path, self.certificate_path]
        with run_process("node", "tests/mail/smtpServer.mjs", *arguments, stdout=subprocess.PIPE) as process:
            assert process.stdout.readline(), "The SMTP server did not start. Run `npm ci` first."
            yield deliveries
            process.terminate()
            for delivery in map(json.loads, process.stdout):
                deliveries.append(
                    {**delivery, "message": message_from_string(delivery["data"], policy=policy.SMTP)}
                )

    def _write_certificate(self):
        key = ec.generate_private_key(ec.SECP256R1())
        name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
        now = datetime.now(UTC)
        certificate = (
            x509.CertificateBuilder(
                name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1)
            )
            .add_extension(
                x509.SubjectAlternativeName([x509.IPAddress(ipaddress.ip_address("127.0.0.1"))]), False
            )
            .sign(key, hashes.SHA256())
        )
        pem = serialization.Encoding.PEM
        self.certificate_path.write_bytes(certificate.public_bytes(pem))
        self._key_path.write_bytes(
            key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
        )
