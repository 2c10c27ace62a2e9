-- Usage: ardour7-lua ardourSession.lua record|reopen SESSION_DIRECTORY [NAME=NORMALIZED_VALUE ...]
-- Prints space-separated rows for ardour.test.js.

local command, session_directory = arg[1], arg[2]
local SESSION_NAME = "samam"
local SAMPLE_RATE = 48000
-- Beat 7 is inside a block, so the plugin is told of the new tempo late.
local TEMPO_CHANGE_BEAT = 7
local RECORD_SECONDS = 9
local POLL_SECONDS = 0.05

local function wait_until(is_met)
  while not is_met() do
    sleep(POLL_SECONDS)
  end
end

local function add_midi_track(name)
  local midi_channels = ARDOUR.ChanCount(ARDOUR.DataType("midi"), 1)
  return Session:new_midi_track(
    midi_channels, midi_channels, true, ARDOUR.PluginInfo(), nil, nil, 1, name,
    ARDOUR.PresentationInfo.max_order, ARDOUR.TrackMode.Normal, false
  ):front()
end

local function map_parameter_indexes(processor)
  local plugin = processor:to_insert():plugin(0)
  local indexes_by_name = {}
  for index = 0, plugin:parameter_count() - 1 do
    indexes_by_name[plugin:parameter_label(index)] = index
  end
  return indexes_by_name
end

local function set_parameters(processor)
  local indexes_by_name = map_parameter_indexes(processor)
  for argument_index = 3, #arg do
    local name, value = arg[argument_index]:match("(.+)=(.+)")
    assert(ARDOUR.LuaAPI.set_processor_param(processor, indexes_by_name[name], tonumber(value)))
  end
end

local function set_tempo_map()
  local change_position = Temporal.timepos_t.from_ticks(TEMPO_CHANGE_BEAT * Temporal.ticks_per_beat)
  local tempo_map = Temporal.TempoMap.write_copy()
  tempo_map:set_tempo(Temporal.Tempo(100, 100, 4), Temporal.timepos_t.from_ticks(0))
  tempo_map:set_tempo(Temporal.Tempo(120, 120, 4), change_position)
  Temporal.TempoMap.update(tempo_map)
end

local function count_ticks(beats)
  local beat_count, tick_count = beats:str():match("(%d+):(%d+)")
  return tonumber(beat_count) * Temporal.ticks_per_beat + tonumber(tick_count)
end

local function print_notes(region)
  for note in ARDOUR.LuaAPI.note_list(region:to_midiregion():model()):iter() do
    local start_ticks = count_ticks(note:time())
    local start_frame = Temporal.timepos_t.from_ticks(start_ticks):samples()
    print("note", start_ticks, start_frame, count_ticks(note:length()), note:note(),
      note:velocity(), note:channel() + 1)
  end
end

local function record_session()
  assert(create_session(session_directory, SESSION_NAME, SAMPLE_RATE))
  local instrument_track = add_midi_track("Instrument")
  local recording_track = add_midi_track("Recording")
  local processor = ARDOUR.LuaAPI.new_plugin(Session, "Samam", ARDOUR.PluginType.VST3, "")
  assert(not processor:isnil(), "Ardour found no VST3 named Samam")
  instrument_track:add_processor_by_index(processor, 0, nil, true)
  instrument_track:output():midi(0):connect(recording_track:input():midi(0):name())
  set_parameters(processor)
  set_tempo_map()

  local arm_control = recording_track:rec_enable_control()
  arm_control:set_value(1, PBD.GroupControlDisposition.NoGroup)
  wait_until(function() return arm_control:get_value() == 1 end)
  Session:maybe_enable_record(false)
  Session:request_roll(ARDOUR.TransportRequestSource.TRS_UI)
  wait_until(function() return Session:transport_sample() > RECORD_SECONDS * SAMPLE_RATE end)
  Session:request_stop(false, false, ARDOUR.TransportRequestSource.TRS_UI)
  wait_until(function() return recording_track:playlist():n_regions() > 0 end)

  print_notes(recording_track:playlist():region_list():table()[1])
  Session:save_state("", false, false, false, false, false)
end

local function reopen_session()
  assert(load_session(session_directory, SESSION_NAME))
  local processor = Session:route_by_name("Instrument"):nth_plugin(0)
  for name, index in pairs(map_parameter_indexes(processor)) do
    print("parameter", ARDOUR.LuaAPI.get_processor_param(processor, index), name)
  end
end

assert(AudioEngine:set_backend("None (Dummy)", "", ""))
if command == "record" then
  record_session()
else
  reopen_session()
end
collectgarbage()
close_session()
