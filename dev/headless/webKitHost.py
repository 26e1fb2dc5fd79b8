"""Hosts the page at argv[1] in WebKitGTK, as react-native-webview hosts it in WKWebView.

Each line of stdin is a message for the page, and each line of stdout a message from it, as a JSON
string. The process ends when stdin closes.
"""

import json
import sys
import threading

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

BRIDGE_NAME = "ReactNativeWebView"
BRIDGE_SCRIPT = """
window.ReactNativeWebView = {
  postMessage: text => window.webkit.messageHandlers.ReactNativeWebView.postMessage(String(text)),
};
window.addEventListener('error', event => ReactNativeWebView.logError(event.message));
ReactNativeWebView.logError = text => window.webkit.messageHandlers.logError.postMessage(text);
"""

# Under PYTHONUNBUFFERED, `sys.stdout` drops the rest of a write that a signal interrupts.
output = open(sys.stdout.fileno(), "wb", closefd=False)


def write_message(_manager, result):
    output.write(json.dumps(result.get_js_value().to_string()).encode() + b"\n")
    output.flush()


def write_error(_manager, result):
    print(result.get_js_value().to_string(), file=sys.stderr, flush=True)


def report_termination(_web_view, reason):
    print(f"the web process ended: reason={reason.value_nick}", file=sys.stderr, flush=True)
    Gtk.main_quit()


def create_web_view():
    manager = WebKit2.UserContentManager()
    for name, listener in ((BRIDGE_NAME, write_message), ("logError", write_error)):
        manager.connect(f"script-message-received::{name}", listener)
        manager.register_script_message_handler(name)
    manager.add_script(
        WebKit2.UserScript(
            BRIDGE_SCRIPT,
            WebKit2.UserContentInjectedFrames.TOP_FRAME,
            WebKit2.UserScriptInjectionTime.START,
        )
    )
    web_view = WebKit2.WebView(
        web_context=WebKit2.WebContext.new_ephemeral(),
        user_content_manager=manager,
        settings=WebKit2.Settings(
            allow_file_access_from_file_urls=True,
            allow_universal_access_from_file_urls=True,
            hardware_acceleration_policy=WebKit2.HardwareAccelerationPolicy.NEVER,
        ),
    )
    web_view.connect("web-process-terminated", report_termination)
    return web_view


def forward_messages(web_view):
    for line in sys.stdin:
        script = f"window.dispatchEvent(new MessageEvent('message', {{data: {line}}})); undefined"
        GLib.idle_add(web_view.evaluate_javascript, script, -1, priority=GLib.PRIORITY_DEFAULT)
    GLib.idle_add(Gtk.main_quit)


def main():
    web_view = create_web_view()
    window = Gtk.Window(default_width=1, default_height=1)
    window.add(web_view)
    window.show_all()
    web_view.load_uri(sys.argv[1])
    threading.Thread(target=forward_messages, args=(web_view,), daemon=True).start()
    Gtk.main()
    web_view.disconnect_by_func(report_termination)
    web_view.terminate_web_process()


main()
