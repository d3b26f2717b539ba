export interface MemoryResponse {
  status: number;
  data?: unknown;
}

export function createErrorResponse(status: number, code: string): MemoryResponse {
  return { status, data: { code, message: code } };
}
