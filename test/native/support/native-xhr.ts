type Request = { method: string; url: string; headers: Record<string, string>; body: unknown };
type Response = { status: number; contentType: string; body: string | Uint8Array };

/** Answers each request. A rejection is a network error. */
export const handleRequest = jest.fn<Promise<Response>, [Request]>();

/** The part of XMLHttpRequest that axios uses. */
class MockXmlHttpRequest {
  onloadend = null;
  onerror = null;
  status = 0;
  response = null;
  responseText = '';
  private contentType = '';
  private request: Request;

  open(method: string, url: string) {
    this.request = { method, url, headers: {}, body: null };
  }

  setRequestHeader(name: string, value: string) {
    this.request.headers[name] = value;
  }

  getAllResponseHeaders() {
    return `content-type: ${this.contentType}`;
  }

  abort() {
    this.onloadend = null;
  }

  send(body: unknown) {
    handleRequest({ ...this.request, body }).then(
      (response) => {
        this.status = response.status;
        this.contentType = response.contentType;
        this.response = response.body;
        this.responseText = String(response.body);
        this.onloadend?.();
      },
      (error) => this.onerror(error),
    );
  }
}

// Import this file before axios, which looks for the global once.
globalThis.XMLHttpRequest = MockXmlHttpRequest;
