/** Sets the process's time zone to the IANA zone `name`, until the current test ends. */
declare function setTimezone(name: string): void;
