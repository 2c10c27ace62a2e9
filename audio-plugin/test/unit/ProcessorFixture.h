#pragma once

#include "PluginProcessor.h"
#include "unit/NoteLists.h"

namespace samam::plugin {

/// Hosts the processor without its VST3 wrapper, for what only the panel can reach. The transport
/// is stopped.
class ProcessorFixture : public ::testing::Test {
 protected:
  ProcessorFixture() { host_.transport.isPlaying = false; }

  ScriptedHost host_{std::make_unique<PluginProcessor>()};
  PluginProcessor& processor_ = dynamic_cast<PluginProcessor&>(host_.getPlugin());
};

}  // namespace samam::plugin
