// Usage: host SCRIPT. The script sees the `host` object of guest/host.ts.
#include <NativeEngine.h>
#include <jsc/JSCRuntime.h>

#include <cstdio>
#include <fstream>
#include <sstream>
#include <thread>

#include "EventLoop.h"

using namespace facebook;

// Each message, in either direction, follows its length in four bytes.
static void send(jsi::Runtime& runtime, const jsi::ArrayBuffer& message) {
  const uint32_t length = message.size(runtime);
  std::fwrite(&length, sizeof length, 1, stdout);
  std::fwrite(message.data(runtime), 1, length, stdout);
  std::fflush(stdout);
}

static void receiveUntilEnd(EventLoop& loop) {
  uint32_t length;
  while (std::fread(&length, sizeof length, 1, stdin) == 1) {
    longsheet::Bytes message{std::string(length, '\0')};
    message.data.resize(std::fread(message.data.data(), 1, length, stdin));

    loop.invokeAsync([message = std::move(message)](jsi::Runtime& runtime) {
      runtime.global()
          .getPropertyAsObject(runtime, "host")
          .getPropertyAsFunction(runtime, "onMessage")
          .call(runtime, react::bridging::toJs(runtime, message));
    });
  }
  loop.stop();
}

static double nowMs() {
  const auto elapsed = EventLoop::Clock::now().time_since_epoch();
  return std::chrono::duration<double, std::milli>(elapsed).count();
}

static void installHost(jsi::Runtime& runtime, const std::shared_ptr<EventLoop>& loop,
                        const std::shared_ptr<react::NativeEngine>& engine) {
  jsi::Object host(runtime);
  const auto define = [&](const char* name, auto function) {
    host.setProperty(runtime, name, react::bridging::toJs(runtime, std::function(function), loop));
  };

  define("now", nowMs);
  define("send", [&runtime](jsi::Object bytes) { send(runtime, bytes.getArrayBuffer(runtime)); });
  define("after", [loop](int delayMs, jsi::Function callback) {
    const auto shared = std::make_shared<jsi::Function>(std::move(callback));
    loop->invokeAfter(delayMs, [shared](jsi::Runtime& current) { shared->call(current); });
  });

  host.setProperty(runtime, "engine", jsi::Object::createFromHostObject(runtime, engine));
  runtime.global().setProperty(runtime, "host", host);
}

int main(int, char** arguments) {
  std::ostringstream script;
  script << std::ifstream(arguments[1]).rdbuf();

  const auto loop = std::make_shared<EventLoop>();
  const auto engine = std::make_shared<react::NativeEngine>(loop);
  const auto runtime = jsc::makeJSCRuntime();
  installHost(*runtime, loop, engine);
  runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script.str()), arguments[1]);

  const std::jthread receiver(receiveUntilEnd, std::ref(*loop));
  loop->run(*runtime);

  // A reload ends things in the same order: callbacks, the runtime, then the module.
  react::LongLivedObjectCollection::get(*runtime).clear();
}
