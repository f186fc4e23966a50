import { DeviceEventEmitter } from 'react-native';

/** React Native exports this module without types. */
const { Networking } = jest.requireActual<{
    Networking: {
        sendRequest: (
            method: string,
            name: string,
            url: string,
            headers: Record<string, string>,
            body: unknown,
            responseType: string,
            isIncremental: boolean,
            timeout: number,
            onCreated: (id: number) => void,
        ) => void;
        abortRequest: (id: number) => void;
    };
}>('react-native');

/** A request as React Native hands it to the platform, with the platform's possible answers. */
export interface NativeRequest {
    headers: Record<string, string>;
    body: unknown;
    timeout: number;
    isAborted: boolean;
    sendStatus: (status: number) => void;
    sendText: (text: string) => void;
    /** Ends the response, or fails the request when `errorMessage` is given. */
    end: (errorMessage?: string) => void;
}

let nextRequestId = 1;

/** Returns the list that collects the requests of React Native's XMLHttpRequest from now on. */
export function interceptNativeRequests(): NativeRequest[] {
    const requests: NativeRequest[] = [];
    const requestsById = new Map<number, NativeRequest>();

    jest.spyOn(Networking, 'sendRequest').mockImplementation(
        (_method, _name, _url, headers, body, _type, _isIncremental, timeout, onCreated) => {
            const id = nextRequestId++;
            const request: NativeRequest = {
                headers: { ...headers },
                body,
                timeout,
                isAborted: false,
                sendStatus: (status) => {
                    DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, {}, null]);
                },
                sendText: (text) => {
                    DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [id, text, 0, -1]);
                },
                end: (errorMessage) => {
                    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, errorMessage, false]);
                },
            };
            requests.push(request);
            requestsById.set(id, request);
            onCreated(id);
        },
    );
    jest.spyOn(Networking, 'abortRequest').mockImplementation((id) => {
        Object.assign(requestsById.get(id) ?? {}, { isAborted: true });
    });
    return requests;
}

export function getLastRequest(requests: NativeRequest[]): NativeRequest {
    const request = requests.at(-1);
    if (!request) {
        throw new Error('No request was sent.');
    }
    return request;
}
