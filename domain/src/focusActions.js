// An action with `goals`, `behaviours` or `triggers` suits only a user who has one of them. Each tag
// needs eight actions without these lists, so that any user can go a week without a repeat.
// The text of an action is `actions.<id>` in the dailySignal locale namespace.

const URGE_PLAN_ACTIONS = [
  { id: 'delay_ten_minutes' },
  { id: 'plan_hardest_hour' },
  { id: 'add_friction' },
  { id: 'choose_contact' },
  { id: 'observe_urge' },
  { id: 'change_location' },
  { id: 'check_basic_needs' },
  { id: 'answer_excuse' },
  { id: 'occupy_hands', behaviours: ['vaping', 'smoking'] },
  { id: 'replace_smoke_break', behaviours: ['smoking', 'vaping'] },
  { id: 'prepare_soft_drink', behaviours: ['alcohol'] },
  { id: 'replace_evening_routine', behaviours: ['cannabis'] },
  { id: 'block_gambling_payments', behaviours: ['gambling'] },
  { id: 'use_shared_rooms', behaviours: ['pornography'] },
  { id: 'sign_out_of_feeds', behaviours: ['social_media'] },
  { id: 'unplug_console', behaviours: ['gaming'] },
  { id: 'plan_after_meal', triggers: ['after_meal'] },
  { id: 'list_boredom_tasks', triggers: ['boredom', 'being_alone'] },
  { id: 'rehearse_refusal', triggers: ['social_event'] },
  { id: 'plan_after_work', triggers: ['work_stress'] },
];

const GROUNDING_ACTIONS = [
  { id: 'name_five_things' },
  { id: 'step_outside' },
  { id: 'hold_warm_drink' },
  { id: 'press_feet_down' },
  { id: 'finish_small_task' },
  { id: 'send_honest_message' },
  { id: 'listen_to_song' },
  { id: 'write_kind_sentence' },
  { id: 'pause_between_tasks', triggers: ['work_stress'] },
  { id: 'write_unsent_reply', triggers: ['argument'] },
  { id: 'visit_public_space', triggers: ['being_alone'], goals: ['stay_connected'] },
  { id: 'schedule_worry', triggers: ['health_worry', 'money'] },
  { id: 'choose_fixed_point', triggers: ['crowds', 'social_event'] },
];

const WIND_DOWN_ACTIONS = [
  { id: 'dim_lights' },
  { id: 'write_tomorrow_list' },
  { id: 'keep_wake_time' },
  { id: 'take_warm_shower' },
  { id: 'relax_muscles' },
  { id: 'prepare_bedroom' },
  { id: 'plan_night_waking' },
  { id: 'postpone_task' },
  { id: 'limit_late_caffeine', triggers: ['caffeine'] },
  { id: 'set_bedtime_alarm', triggers: ['late_night', 'poor_sleep'], goals: ['sleep_better'] },
  { id: 'move_charger', behaviours: ['social_media', 'gaming', 'pornography', 'gambling'] },
  { id: 'replace_night_routine', behaviours: ['vaping', 'smoking', 'cannabis', 'alcohol'] },
];

const GOAL_ACTIONS = [
  { id: 'take_small_step' },
  { id: 'short_walk' },
  { id: 'record_what_worked' },
  { id: 'write_reason' },
  { id: 'prepare_for_hard_day' },
  { id: 'share_goal' },
  { id: 'attach_habit' },
  { id: 'plan_reward' },
  { id: 'practise_breathing', goals: ['feel_calmer'] },
  { id: 'release_tension', goals: ['feel_calmer', 'be_present'] },
  { id: 'get_daylight', goals: ['sleep_better', 'feel_healthier'] },
  { id: 'read_before_bed', goals: ['sleep_better'] },
  { id: 'remove_cue', goals: ['stay_quit'] },
  { id: 'review_week_ahead', goals: ['stay_quit', 'understand_triggers'] },
  { id: 'record_trigger', goals: ['understand_triggers'] },
  { id: 'find_first_sign', goals: ['understand_triggers', 'feel_calmer'] },
  { id: 'transfer_savings', goals: ['save_money'] },
  { id: 'remove_saved_card', goals: ['save_money'] },
  { id: 'eat_without_screen', goals: ['be_present'] },
  { id: 'listen_fully', goals: ['be_present', 'stay_connected'] },
  { id: 'start_avoided_task', goals: ['face_fears'] },
  { id: 'rank_feared_steps', goals: ['face_fears'] },
  { id: 'plan_meal', goals: ['feel_healthier', 'save_money'] },
  { id: 'move_ten_minutes', goals: ['feel_healthier'] },
  { id: 'message_friend', goals: ['stay_connected'] },
  { id: 'arrange_meeting', goals: ['stay_connected'] },
];

export const FOCUS_ACTIONS = [
  ...URGE_PLAN_ACTIONS.map((action) => ({ ...action, tag: 'urge_plan' })),
  ...GROUNDING_ACTIONS.map((action) => ({ ...action, tag: 'grounding' })),
  ...WIND_DOWN_ACTIONS.map((action) => ({ ...action, tag: 'wind_down' })),
  ...GOAL_ACTIONS.map((action) => ({ ...action, tag: 'goal' })),
];
