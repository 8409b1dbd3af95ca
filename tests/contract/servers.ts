import { FakeServer } from '../../dev/fakeServer/FakeServer';
import type { Session } from '../../src/utils/api/types';
import { type MembershipRequest, RealServer, type ServerUnderTest } from '../support/RealServer';

export interface ContractServer extends ServerUnderTest {
  addMember(request: MembershipRequest): Promise<string>;
  removeMember(owner: Session, membershipId: string): Promise<void>;
  purgeDeletedRecords(): void | Promise<void>;
  stop(): Promise<void>;
}

/** Gives the fake the set-up methods of `RealServer`. */
class ContractFake extends FakeServer implements ContractServer {
  private readonly membersByMembershipId = new Map<string, { propertyId: string; email: string }>();

  addMember({ propertyId, member, role }: MembershipRequest): Promise<string> {
    const { email } = member.user;
    const membershipId = this.setMembership({ propertyId, email, role });
    this.membersByMembershipId.set(membershipId, { propertyId, email });
    return Promise.resolve(membershipId);
  }

  removeMember(_owner: Session, membershipId: string): Promise<void> {
    const member = this.membersByMembershipId.get(membershipId);
    if (member) {
      this.revokeMembership(member);
    }
    return Promise.resolve();
  }

  stop(): Promise<void> {
    return Promise.resolve();
  }
}

export const SERVER_FACTORIES: [string, () => Promise<ContractServer>][] = [
  ['the fake server', () => Promise.resolve(new ContractFake())],
  ['the real server', () => RealServer.start()],
];
