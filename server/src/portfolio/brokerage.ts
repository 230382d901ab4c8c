import type {
  Activity,
  Instant,
  IsoDate,
  Money,
  ReportedHoldings,
  ReportedPosition,
} from '@tickpane/core';

export interface BrokerageCredentials {
  readonly userId: string;
  readonly userSecret: string;
}

export interface ReportedConnection {
  readonly id: string;
  readonly institution: string;
  /** The provider keeps serving old data for such a connection. */
  readonly isLoginExpired: boolean;
}

export interface ReportedAccount {
  readonly id: string;
  /** Equal for the same account under two connections. It can contain the account number. */
  readonly identity: string;
  readonly name: string;
  readonly total: Money | null;
  /** False while the provider is still loading the account for the first time. */
  readonly isReady: boolean;
  /** False when the brokerage reveals only `total`. */
  readonly isItemized: boolean;
}

export interface ReportedActivity extends Activity {
  /** The currency of `amount`. Null means the account's. */
  readonly currency: string | null;
}

export interface ActivityPage {
  readonly activities: readonly ReportedActivity[];
  readonly nextOffset: number | null;
}

/** Read-only access to users' brokerages. Each method makes one request. */
export interface Brokerage {
  /** Returns the user's secret. */
  registerUser(userId: string): Promise<string>;
  deleteUser(userId: string): Promise<void>;
  createPortalUrl(
    credentials: BrokerageCredentials,
    options: { readonly redirectUri: string; readonly reconnectId?: string },
  ): Promise<string>;
  listConnections(credentials: BrokerageCredentials): Promise<ReportedConnection[]>;
  deleteConnection(credentials: BrokerageCredentials, connectionId: string): Promise<void>;
  listAccounts(credentials: BrokerageCredentials, connectionId: string): Promise<ReportedAccount[]>;
  listBalances(
    credentials: BrokerageCredentials,
    accountId: string,
  ): Promise<ReportedHoldings['cash']>;
  listPositions(
    credentials: BrokerageCredentials,
    accountId: string,
    defaultCurrency: string,
  ): Promise<{ asOf: Instant; positions: ReportedPosition[] }>;
  listActivities(
    credentials: BrokerageCredentials,
    accountId: string,
    page: { readonly startDate: IsoDate; readonly offset: number },
  ): Promise<ActivityPage>;
}

/** The only error that a `Brokerage` throws. It has no `cause`, which would hold the secret. */
export class BrokerageError extends Error {
  constructor(
    message: string,
    readonly status: number | null = null,
    /** Set when a rate limit refused the request. */
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}
